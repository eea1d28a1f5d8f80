import { departuresApi } from '@halto/contract';
import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { board } from '../../../../../test/fixtures/departures';
import { themes } from '../../../theme/tokens';

const LINK = 'https://example.org/strike';
const notices = [
  { id: 'a', title: 'Strike', text: null, severity: 'severe' as const, url: LINK },
  { id: 'b', title: 'Roadworks', text: null },
  { id: 'c', title: 'New shelter', text: null, severity: 'info' as const },
];

test("shows a notice's severity in colour and words, and opens its link", async () => {
  const { device } = await renderApp({
    prepare: api => api.on(departuresApi.board, () => ({ ...board, notices })),
  });
  await tap(/^Marktplatz/);

  expect(await screen.findByText('Severe disruption')).toHaveStyle({
    color: themes.light.tones.danger.text,
  });
  expect(screen.getByText('Roadworks')).toHaveStyle({ color: themes.light.tones.warning.text });
  expect(screen.getByText('New shelter')).toHaveStyle({ color: themes.light.tones.neutral.text });

  await tap(/Strike/);
  await tap('Read more on the web');
  expect(device.openUrl).toHaveBeenCalledWith(LINK);
});
