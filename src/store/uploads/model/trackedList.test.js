import fc from 'fast-check';
import { grouper, picker } from './following';
import { Counter, itemAt, itemsOf, itemWithId, listOf, withReplaced } from './trackedList';

// On both sides of each size at which the tree gains a level.
const size = fc.oneof(fc.nat(40), fc.constantFrom(16, 17, 255, 256, 257, 512, 4096, 4097));
const id = fc.oneof(fc.nat(20), fc.nat(300), fc.nat(4200)).map(String);
const items = fc.array(fc.record({ id, worth: fc.nat(3) }), { maxLength: 8 });
const steps = fc.array(fc.tuple(fc.constantFrom('replace', 'replace', 'append', 'remove'), items));

/** Calls `check` with a list, and the array that it should equal, at first and after each step. */
function followSteps(length, changes, check) {
  let model = Array.from({ length }, (_, n) => ({ id: String(n), worth: n % 3 }));
  let list = listOf(model);
  check(list, model);
  for (const [kind, some] of changes) {
    const byId = new Map(some.map(item => [item.id, item]));
    const others = model.filter(item => !byId.has(item.id));
    const [earlier, earlierModel] = [list, model];
    if (kind === 'replace') {
      list = withReplaced(list, some);
      model = model.map(item => byId.get(item.id) ?? item);
    } else if (kind === 'append') {
      list = listOf(model.concat(some));
      model = others.concat(some.filter(item => byId.get(item.id) === item));
    } else {
      list = listOf(others);
      model = others;
    }
    check(list, model);
    same(itemsOf(earlier), earlierModel);
  }
}

const same = (got, wanted) => expect(JSON.stringify(got)).toBe(JSON.stringify(wanted));
const total = some => some.reduce((sum, item) => sum + item.worth, 0);

test('a list finds and counts as an array does, also after a trip through JSON', () => {
  fc.assert(
    fc.property(size, steps, id, (length, changes, probe) => {
      const worths = new Counter(item => item.worth);
      const odd = new Counter(item => item.worth % 2 === 1);
      const n = Number(probe);
      followSteps(length, changes, (list, model) => {
        for (const one of [list, JSON.parse(JSON.stringify(list))]) {
          same(itemsOf(one), model);
          same(itemAt(one, n), model[n]);
          same(
            itemWithId(one, probe),
            model.find(item => item.id === probe),
          );
          expect(worths.total(one)).toBe(total(model));
          expect(worths.total(one, n)).toBe(total(model.slice(0, n)));
          const positions = model.flatMap((item, i) => (item.worth % 2 === 1 ? i : []));
          expect(odd.position(one, n)).toBe(positions[n] ?? Infinity);
          expect(itemAt(one, Infinity)).toBeUndefined();
        }
      });
    }),
  );
});

test('a picker and a grouper keep up with a list, also when they miss some of its changes', () => {
  const wanted = fc.uniqueArray(id, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(
      size,
      steps,
      wanted,
      fc.integer({ min: 1, max: 3 }),
      (length, changes, ids, every) => {
        const keyOf = item => (item.worth > 0 ? `${item.worth}/${item.id % 50}` : undefined);
        const [pick, group] = [picker(ids), grouper(keyOf)];
        const entry = (key, item) => `${key} ${JSON.stringify(item)}`;
        let step = 0;
        followSteps(length, changes, (list, model) => {
          if (step++ % every === 0) {
            same(
              itemsOf(pick(list)),
              ids.flatMap(one => model.find(item => item.id === one) ?? []),
            );
            const kept = model.filter(keyOf);
            same(
              [...group(list)].flatMap(([key, some]) => some.map(item => entry(key, item))).sort(),
              kept.map(item => entry(keyOf(item), item)).sort(),
            );
            expect(group(list).size).toBe(new Set(kept.map(keyOf)).size);
          }
        });
      },
    ),
  );
});

test('after one change among 30,000, only its neighbours are looked at again', () => {
  const look = jest.fn(item => item.key);
  const counter = new Counter(item => look(item) !== undefined);
  const group = grouper(look);
  const list = listOf(Array.from({ length: 30_000 }, (_, n) => ({ id: String(n) })));
  expect([counter.total(list), group(list).size]).toEqual([0, 0]);
  look.mockClear();
  const changed = withReplaced(list, [{ id: '20000', key: 'a' }]);
  expect([counter.position(changed), group(changed).size]).toEqual([20_000, 1]);
  expect(look.mock.calls.length).toBeLessThan(40);
});
