import { buildId } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { IntegrationsScreen } from './IntegrationsScreen';

test('a key shows its last use', async () => {
  const apiKey = {
    id: buildId(70),
    name: 'ERP',
    secretSuffix: '9f2c',
    status: 'active',
    lastUsedAt: '2026-03-02T02:00:00Z',
  };

  await renderScreen(IntegrationsScreen, { routes: { 'GET /api-keys': [apiKey] } });

  expect(await screen.findByText(/Last used: 2 Mar 2026 09:00/)).toBeOnTheScreen();
});
