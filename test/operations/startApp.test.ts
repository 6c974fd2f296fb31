import { prepareApp } from 'src/operations/startApp';
import { writeTemporaryFile } from '../../dev/fakes/fileSystem';
import { createTestContext } from '../support/testContext';

it('keeps the temporary file of a running job when the app mounts again', async () => {
  const context = await createTestContext();
  const path = writeTemporaryFile(context.services.disk, new Uint8Array(4));

  await prepareApp(context);

  expect(await context.services.fileSystem.exists(path)).toBe(true);
});
