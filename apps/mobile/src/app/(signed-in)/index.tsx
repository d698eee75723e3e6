export { PagesScreen as default } from "../../features/pages/pages-screen";
