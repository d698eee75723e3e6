export { SignedInLayout as default } from "../../features/app-frame/signed-in-layout";
