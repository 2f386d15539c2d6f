import { tabletDisk } from './doubles/fs';
import { faulty, type FaultPlan } from './faults';
import { settled } from './inFlight';
import { launch, newDevice, type App, type TestDevice } from './tablet';

export const WAYS_TO_FAIL = [
  { when: 'before', dies: false },
  { when: 'before', dies: true },
  { when: 'after', dies: false },
  { when: 'after', dies: true },
] as const;

interface Trial<Given, Outcome> {
  /** On an empty tablet, where nothing fails yet. */
  prepare(app: App): Promise<Given>;
  act(app: App, given: Given): Promise<unknown>;
  /** `device` is the same tablet without the fault, to restart on. */
  inspect(device: TestDevice, app: App, given: Given): Promise<Outcome>;
}

/** Runs `act` with each of its steps failing in turn, and returns what `inspect` finds after each. */
export async function failEachStep<Given, Outcome>(
  how: Omit<FaultPlan, 'target'>,
  { prepare, act, inspect }: Trial<Given, Outcome>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (let target = 1; ; target++) {
    tabletDisk.wipe();
    const device = newDevice();
    const fault = faulty(device, { ...how, target });
    const app = await launch({ device: fault.device });
    const given = await prepare(app);
    await settled();
    fault.armed = true;
    await act(app, given);
    await settled();
    if (fault.steps < target) {
      return outcomes;
    }
    outcomes.push(await inspect(device, app, given));
  }
}
