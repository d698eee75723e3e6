export { CrashScreen as ErrorBoundary } from "../features/app-frame/crash-screen";
export { RootLayout as default } from "../features/app-frame/root-layout";
