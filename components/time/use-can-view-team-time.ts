import { useCan } from "@/hooks/use-current-user";

export function useCanViewTeamTime(): boolean {
  const can = useCan();
  return can("time", "approve") || can("report", "view");
}
