export { DesignScreen as default } from "../../../../../features/design/design-screen";
