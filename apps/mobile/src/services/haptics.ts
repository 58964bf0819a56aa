export interface HapticsService {
  playSuccess(): void;
  playSelection(): void;
}
