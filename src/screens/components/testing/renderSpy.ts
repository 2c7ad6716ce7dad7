import * as screenModule from '../../../components/layout/Screen';
import * as shelfRowModule from '../products/ShelfRow';

interface RenderSpy {
  /** Runs `action`, and reports the rows and the number of screens that rendered meanwhile. */
  recordRenders(action: () => Promise<void>): Promise<{productIds: string[]; screenCount: number}>;
}

afterEach(() => {
  jest.restoreAllMocks();
});

/** Must be called before the first render, because a spy is a different component type. */
export function createRenderSpy(): RenderSpy {
  const rowSpy = jest.spyOn(shelfRowModule, 'ShelfRow');
  const screenSpy = jest.spyOn(screenModule, 'Screen');
  return {
    async recordRenders(action) {
      rowSpy.mockClear();
      screenSpy.mockClear();
      await action();
      return {
        productIds: rowSpy.mock.calls.map(([props]) => props.productId),
        screenCount: screenSpy.mock.calls.length,
      };
    },
  };
}
