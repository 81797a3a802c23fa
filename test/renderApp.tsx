import { renderRouter } from 'expo-router/testing-library';
import { createRef, type PropsWithChildren, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { Alert } from 'react-native';

import { ServicesProvider } from '@/components/app/ServicesProvider';
import { type AppContextValue, useAppContext } from '@/hooks/appContext';

import { createFakeGateways, type FakeGateways } from './fakes/createFakeGateways';
import { advanceTime } from './interactions';

interface RenderAppOptions {
  gateways?: Partial<FakeGateways>;
  url?: string;
  /** Added or replaced routes, by path relative to `app/`. */
  routeOverrides?: Record<string, () => ReactElement | null>;
}

function AppContextReader({ ref }: { ref: Ref<AppContextValue> }) {
  const context = useAppContext();
  useImperativeHandle(ref, () => context);
  return null;
}

/** Launches the whole app under fake timers. To relaunch, call `unmount` and pass the same gateways. */
export async function renderApp({
  gateways: overrides,
  url = '/',
  routeOverrides = {},
}: RenderAppOptions = {}) {
  const gateways = createFakeGateways(overrides);
  const contextRef = createRef<AppContextValue>();
  jest.spyOn(Alert, 'alert').mockClear().mockImplementation();

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <ServicesProvider gateways={gateways}>
        <AppContextReader ref={contextRef} />
        {children}
      </ServicesProvider>
    );
  }

  const { unmount, getPathname } = renderRouter(
    { appDir: './app', overrides: routeOverrides },
    { initialUrl: url, wrapper: Wrapper },
  );
  await advanceTime();

  if (!contextRef.current) throw new Error('ServicesProvider did not render its children');
  const { store, services } = contextRef.current;
  return { gateways, store, services, unmount, getPathname };
}

/** Launches the app with `element` as its focused screen. */
export function renderInApp(element: ReactElement, options: Pick<RenderAppOptions, 'gateways'> = {}) {
  return renderApp({ ...options, url: '/under-test', routeOverrides: { 'under-test': () => element } });
}
