import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { shareReport } from 'src/operations/reports/shareReport';
import { createLogoPng } from '../support/logoImages';
import { setLogo } from '../support/logos';
import { generateTestReport } from '../support/reports';
import { createTestContext } from '../support/testContext';

it('logs no error from logo import to shared report', async () => {
  const context = await createTestContext();

  await setLogo(context, await createLogoPng());
  const report = await generateTestReport(context, [
    await capturePhoto(context),
  ]);
  await shareReport(context, report.id);

  expect(context.services.logger.entries).toEqual([]);
});
