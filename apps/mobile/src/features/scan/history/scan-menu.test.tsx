import { createSavedResult } from '../../../../test/halal-actions';
import { renderComponent } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { ScanMenu } from './scan-menu';

it('shares the warning that part of the list is missing', async () => {
  const { scan } = createSavedResult('gelatin, sugar…');
  const { dependencies } = await renderComponent(<ScanMenu scan={scan} />);
  const shareText = jest.spyOn(dependencies.sharing, 'shareText');

  await pressButton('Scan options');
  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Part of the list is missing'));
});
