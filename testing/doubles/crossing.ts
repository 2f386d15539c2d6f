// What react-native-worklets does to a value that goes from one runtime to another.

type Runnable = (...args: unknown[]) => unknown;

interface Worklet extends Runnable {
  __closure?: unknown[];
  __initData?: { code: string };
}

const VIEWS = /^((Big)?(Int|Uint|Float)\d+(Clamped)?Array)$/;

const rebuilt = new WeakMap<Worklet, Runnable>();

/** These go by reference. Here they are CanvasKit's wrappers, and the `Skia` object itself. */
const isSkia = (value: object) => 'CanvasKit' in value || 'PictureRecorder' in value;

const tagOf = (value: object) => Object.prototype.toString.call(value).slice(8, -1);

/** From its source text and a copy of its closure, so that it can reach nothing else. */
function rebuild(worklet: Worklet, path: string): Runnable {
  const code = worklet.__initData?.code;
  if (!code) {
    throw new Error(`${path} is not a worklet.`);
  }
  const names = /\[([^[\]]*)\]=this\.__closure/.exec(code)?.[1]?.split(',') ?? [];
  const closure = (worklet.__closure ?? []).map((value, i) => {
    const place = `${path} → ${names[i]}`;
    if (value === undefined) {
      throw new Error(`${place} is used above its definition.`);
    }
    return crossed(value, place);
  });
  // eslint-disable-next-line no-eval
  const run = (0, eval)(code) as Runnable;
  const self: object = { __closure: closure };
  const bound = run.bind(self);
  Object.assign(self, { _recur: bound });
  rebuilt.set(worklet, bound);
  return bound;
}

function copyOf(value: object, path: string): unknown {
  const tag = tagOf(value);
  if (Array.isArray(value)) {
    return value.map((item, i) => crossed<unknown>(item, `${path}[${i}]`));
  }
  if (VIEWS.test(value.constructor?.name)) {
    return (value as Uint8Array).slice();
  }
  if (tag === 'Error') {
    const { name, message, stack } = value as Error;
    return Object.assign(new Error(message), { name, stack });
  }
  if (tag === 'Set' || tag === 'Map') {
    const entries = crossed([...(value as Set<[unknown, unknown]>)], path);
    return tag === 'Set' ? new Set(entries) : new Map(entries);
  }
  if (tag === 'ArrayBuffer') {
    return (value as ArrayBuffer).slice(0);
  }
  if (tag === 'RegExp') {
    return new RegExp(value as RegExp);
  }
  if (value.constructor?.name !== 'Object') {
    throw new Error(`${path} is a ${value.constructor?.name}, which cannot leave its runtime.`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, crossed<unknown>(item, `${path}.${key}`)]),
  );
}

/** The value as another runtime gets it. Throws, naming the place, for what would fail there. */
export function crossed<T>(value: T, path: string): T {
  if (typeof value === 'function') {
    return (rebuilt.get(value as Worklet) ?? rebuild(value as Worklet, path)) as T;
  }
  const isShared = typeof value !== 'object' || value === null || isSkia(value);
  return isShared ? value : (copyOf(value, path) as T);
}
