import { ZONE_CHOICES } from '../../domain/damage';
import { DAMAGE_ZONES } from '../damage-zones';

function areOverlapping(first, second) {
    return (
        first.x < second.x + second.width &&
        second.x < first.x + first.width &&
        first.y < second.y + second.height &&
        second.y < first.y + first.height
    );
}

test('no two touch targets overlap', () => {
    const targets = Object.values(DAMAGE_ZONES).map(({ target }) => target);

    const overlappingTargets = targets.filter((target) =>
        targets.some(
            (other) => other !== target && areOverlapping(target, other),
        ),
    );

    expect(overlappingTargets).toEqual([]);
});

test.each([...ZONE_CHOICES.keys()])(
    'the impact mark of %s is inside its touch target',
    (zone) => {
        const { impactPoint, target } = DAMAGE_ZONES[zone];

        expect(
            areOverlapping({ ...impactPoint, width: 0, height: 0 }, target),
        ).toBe(true);
    },
);

test.each(['front_left', 'left_side', 'rear_left'])(
    '%s is on the left of a car that points up',
    (zone) => {
        expect(DAMAGE_ZONES[zone].impactPoint.x).toBeLessThan(0);
    },
);
