import { screen } from '@testing-library/react-native';
import { openTestDatabase } from '../../../../test/open-test-database';
import { renderComponent } from '../../../../test/render-app';
import { seedWallet } from '../../../../test/seed-wallet';
import { createWalletRepository } from '../../../services/wallet';
import { CallHeader } from './call-header';
import { createCallMeter } from './call-meter';

it.each([
  ['0:00', '3:00 free today, then 1 gem a minute'],
  ['2:59', '0:01 free today, then 1 gem a minute'],
  ['3:00', '1 gem a minute, 19 gems left'],
  ['3:59', '1 gem a minute, 19 gems left'],
  ['4:00', '1 gem a minute, 18 gems left'],
  ['14:59', '1 gem a minute, 8 gems left'],
  ['15:00', '1 gem a minute, 8 gems left'],
])('at %s of a call that began with 20 gems shows "%s"', async (time, expectedAllowance) => {
  const [minutes, seconds] = time.split(':').map(Number);
  const database = await openTestDatabase();
  await seedWallet(database, { gems: 20 });
  const callTime = await createCallMeter(createWalletRepository(database)).billElapsedTime(
    60 * minutes + seconds,
  );

  await renderComponent(<CallHeader time={callTime} />);

  expect(screen.getByLabelText(`Call time ${time}`)).toBeOnTheScreen();
  expect(screen.getByText(expectedAllowance)).toBeOnTheScreen();
});
