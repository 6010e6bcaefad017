export { DevicePendingScreen as default } from "@/components/auth/device-pending-screen";
