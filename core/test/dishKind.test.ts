import {expect, test} from 'vitest';
import {dishKind} from '../src/dishKind';

test.each([
    ['Couscous royal', 'Le couscous du chef'],
    ['Dos de cabillaud', 'CABILLAUD rôti'],
    ['Tajine de poulet', 'Tagines aux pruneaux'],
    ['Noix de St-Jacques', 'Saint-Jacques poêlées'],
    ['Plat du jour : blanquette', 'Blanquette de veau'],
    ['6 huîtres', 'Huîtres de Cancale'],
])('%s is like %s', (one, other) => {
    expect(dishKind(one)).toBe(dishKind(other));
    expect(dishKind(one)).not.toBe('');
});

test.each([
    ['Filet de bœuf', 'Filet de bar'],
    ['Pâtes fraîches', 'Pâté en croûte'],
    ['Saint-Pierre rôti', 'Saint-Jacques rôties'],
])('%s is not like %s', (one, other) => {
    expect(dishKind(one)).not.toBe(dishKind(other));
});

test.each(['Plat du jour', 'La suggestion du chef', "Today's special", '🍲', ''])('"%s" tells nothing', name => {
    expect(dishKind(name)).toBe('');
});
