import type {OnProgress} from './textFile';

const TERMINAL_EVERY_MS = 100;
const LOG_EVERY_MS = 5000;

/** Runs a step under a progress line on standard error: rewritten in a terminal, and now and then in a log. */
export async function withProgress<Result>(
    label: string,
    step: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
    const {stderr} = process;
    let shownAt = performance.now();
    const show = (text: string): void => void stderr.write(stderr.isTTY ? `\r\u001b[K${text}` : text && `${text}\n`);
    try {
        return await step(share => {
            if (performance.now() - shownAt >= (stderr.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS)) {
                shownAt = performance.now();
                show(`${label}: ${Math.floor(share * 100)}%`);
            }
        });
    } finally {
        show('');
    }
}
