import { createQueue } from '../src/store/lib/async';

const STEPS = {
  files: ['freeBytes', 'write', 'move', 'remove'],
  records: ['setItem', 'setMany', 'removeMany'],
  keychain: ['write', 'remove'],
};

/**
 * Once armed, fails step `target`: before it takes effect (a write leaves half a file) or after.
 * If the app `dies`, every later step fails too, so nothing can be cleaned up.
 * Steps run one at a time, so that their order is the same in every run.
 */
export function faulty(device, how) {
  const inTurn = createQueue();
  const fault = { armed: false, steps: 0, device: { ...device }, idle: () => inTurn(() => {}) };
  for (const [adapter, names] of Object.entries(STEPS)) {
    fault.device[adapter] = { ...device[adapter] };
    for (const name of names) {
      const real = device[adapter][name];
      const perform = async args => {
        const { target, when, dies } = how;
        const step = fault.armed ? ++fault.steps : 0;
        if (step < target || (step > target && !dies)) {
          return real(...args);
        }
        if (step === target && when === 'after') {
          await real(...args);
        } else if (step === target && adapter === 'files' && name === 'write') {
          await real(args[0], args[1].slice(0, args[1].length / 2));
        }
        throw new Error('Disk error');
      };
      fault.device[adapter][name] = (...args) => inTurn(() => perform(args));
    }
  }
  return fault;
}
