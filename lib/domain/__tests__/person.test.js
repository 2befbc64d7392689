import { findFact } from '../facts';
import { EMPTY_PERSON, getPersonFacts } from '../person';

test.each([
    ['another_car', 'Other car'],
    ['my_car', ''],
])('at the position %s, "Which car" is %j', (position, expectedValue) => {
    const person = { ...EMPTY_PERSON, position, vehicleId: 'other' };

    const facts = getPersonFacts(person, new Map([['other', 'Other car']]));

    expect(findFact(facts, 'vehicleId').value).toBe(expectedValue);
});
