import { addTagTypes } from '@/store/api';
import { getEventTags } from '@/store/live/eventTags';
import { getReconnectDelay } from '@/store/live/liveUpdates';

it('doubles the reconnect delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([0, 1, 2, 20].map(getReconnectDelay)).toEqual([1000, 2000, 4000, 30_000]);
});

it("refetches an entity's own and dependent tags only", () => {
  const tags = getEventTags({ entity: 'party', entityId: '1' });

  expect(tags).toEqual(expect.arrayContaining(['Party', 'Contract']));
  expect(tags).not.toContain('Country');
});

it.each([null, 'unknown_entity'])('refetches everything for the entity %s', (entity) => {
  expect(new Set(getEventTags({ entity, entityId: null }))).toEqual(new Set(addTagTypes));
});
