export interface Haptics {
  triggerSelection(): void;
}
