export { TabNavigator as default } from "@/components/root/tab-navigator";
