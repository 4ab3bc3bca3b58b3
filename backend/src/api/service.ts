import type { Router } from './http/router.ts';

export function serviceRoutes(route: Router, { sampleData }: { sampleData: boolean }): void {
  route.read('GET /health', () => ({ status: 'ok' as const }));
  route.read('GET /service', ({ settings }) => ({
    sampleData,
    billing: settings.BILLING,
    liveBeta: settings.LIVE_BETA,
    hasModel: Boolean(settings.COACH_URL),
  }));
}
