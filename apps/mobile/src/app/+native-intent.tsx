export { redirectSystemPath } from "../features/auth/identity/return-url";
