import type {Invitation} from '@dailymenu/core/api/invitations';

/** For the host: the notes of those who are in, their own included. */
export function notesOf({own, replies}: Invitation): string[] {
    return [own, ...replies.filter(({answer}) => answer === 'in')].flatMap(reply => reply?.note || []);
}

/** What the restaurant was told already, then the notes that it lacks. A kitchen needs to know how many said the same. */
export function noteForRestaurant(sent: string, notes: string[]): string {
    const counted = [...new Set(notes)].map(note => {
        const count = notes.filter(other => other === note).length;
        return count > 1 ? `${note} ×${count}` : note;
    });
    const kept = sent.split('\n').filter(line => line && !notes.includes(line.replace(/ ×\d+$/, '')));
    return [...kept, ...counted.filter(note => !kept.join('\n').includes(note))].join('\n');
}
