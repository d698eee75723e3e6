export { SignedOutLayout as default } from "../../features/app-frame/signed-out-layout";
