import { CHOREOGRAPHIES } from '@/src/modules/celebrations/utils/choreography';

const AT_REST = { x: 0, y: 0, turn: 0, scale: 1, width: 1, opacity: 1 };

test.each(Object.entries(CHOREOGRAPHIES))('the %s animation moves, and leaves nothing behind', (_kind, moves) => {
    const { emblem, particle, flight } = moves;
    for (const [name, value] of Object.entries(emblem(1))) expect(value).toBeCloseTo(AT_REST[name]);
    expect(emblem(0.3)).not.toEqual(emblem(1));
    for (let index = 0; index < particle.count; index++) {
        for (const luck of [0, 0.99]) expect(flight(1, index / particle.count, luck).opacity).toBeCloseTo(0);
    }
});
