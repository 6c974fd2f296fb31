import { useEffect, useState } from 'react';
import type { AppContext } from 'src/operations/appContext';
import { prepareApp, startBackgroundWork } from 'src/operations/startApp';

/** Runs the start-up work. Returns true once the first screen may show. */
export function useAppLaunch(context: AppContext): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    prepareApp(context).then(() => setIsReady(true));
  }, [context]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    context.services.systemUi.hideLaunchScreen();
    return startBackgroundWork(context);
  }, [context, isReady]);

  return isReady;
}
