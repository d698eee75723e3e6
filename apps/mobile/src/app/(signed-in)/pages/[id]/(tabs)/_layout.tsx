export { PageFrame as default } from "../../../../../features/page-frame/page-frame";
