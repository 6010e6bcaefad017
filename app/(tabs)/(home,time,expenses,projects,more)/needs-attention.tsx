export { NeedsAttentionScreen as default } from "@/components/sync/needs-attention-screen";
