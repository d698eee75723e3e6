export { ReturnScreen as default } from "../features/auth/identity/return-screen";
