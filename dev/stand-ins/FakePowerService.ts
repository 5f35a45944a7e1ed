import type { PowerService } from '../../src/shared/services/PowerService';

/** Behaves like an Android phone that has the battery exemption, until a test changes its fields. */
export class FakePowerService implements PowerService {
  supportsBackground = true;
  hasBatteryExemption = true;
  isKeptAwake = false;
  backgroundServiceTitle: string | null = null;

  async startBackgroundService({ title }: { title: string }): Promise<void> {
    this.backgroundServiceTitle = title;
  }

  async stopBackgroundService(): Promise<void> {
    this.backgroundServiceTitle = null;
  }

  async isBatteryOptimized(): Promise<boolean> {
    return !this.hasBatteryExemption;
  }

  /** Acts as a user who grants the exemption. */
  async openBatterySettings(): Promise<void> {
    this.hasBatteryExemption = true;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }
}
