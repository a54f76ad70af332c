// A superset is a run of adjacent slots that share a `group` label.
import { findIndexById, moveById, replaceById } from './lists.js';

const LETTER_COUNT = 26;

/** Returns "A" to "Z" for the first 26 indexes, then "AA", "BB" and so on. */
export function formatGroupLabel(index) {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
  return letter.repeat(1 + Math.floor(index / LETTER_COUNT));
}

export function areInSuperset(slot, otherSlot) {
  return Boolean(slot.group) && slot.group === otherSlot?.group;
}

/** Labels the supersets in order, and clears the label of a slot that is left alone. */
export function relabelSupersets(slots) {
  let groupIndex = -1;
  return slots.map((slot, index) => {
    const followsMember = areInSuperset(slot, slots[index - 1]);
    const precedesMember = areInSuperset(slot, slots[index + 1]);
    if (precedesMember && !followsMember) groupIndex += 1;
    const group = followsMember || precedesMember ? formatGroupLabel(groupIndex) : null;
    return group === slot.group ? slot : { ...slot, group };
  });
}

/** Merges a slot, the next slot and the supersets of both into one superset. */
export function groupWithNext(slots, slotId) {
  const index = findIndexById(slots, slotId);
  const pair = slots.slice(index, index + 2);
  const isMember = (slot) => pair.some((member) => member === slot || areInSuperset(member, slot));
  return relabelSupersets(
    slots.map((slot) => (isMember(slot) ? { ...slot, group: slotId } : slot)),
  );
}

/** Splits `items` into arrays, each a superset or one item. `getSlot` gives an item's slot. */
export function splitBySuperset(items, getSlot = (item) => item) {
  const blocks = [];
  items.forEach((item, index) => {
    const followsMember = index > 0 && areInSuperset(getSlot(item), getSlot(items[index - 1]));
    if (followsMember) blocks.at(-1).push(item);
    else blocks.push([item]);
  });
  return blocks;
}

/** Moves a slot by `offset` (1 or -1) inside its superset, or else past the adjacent block. */
export function moveKeepingSupersets(slots, slotId, offset) {
  const index = findIndexById(slots, slotId);
  if (areInSuperset(slots[index], slots[index + offset])) return moveById(slots, slotId, offset);
  const blocks = splitBySuperset(slots).map((members) => ({ id: members[0].id, slots: members }));
  const ownBlock = blocks.find((block) => block.slots.includes(slots[index]));
  return moveById(blocks, ownBlock.id, offset).flatMap((block) => block.slots);
}

export function ungroupSlot(slots, slotId) {
  return relabelSupersets(replaceById(slots, slotId, (slot) => ({ ...slot, group: null })));
}
