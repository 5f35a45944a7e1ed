import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../support/baseConfig';

export default defineConfig(BASE_CONFIG, { testMatch: '*.scenes.ts' });
