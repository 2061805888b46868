:root {
    color-scheme: light dark;
    --background: #fff;
    --canvas: #f1f2f5;
    --fill: #eceef2;
    --divider: #d9dce2;
    --text: #14171c;
    --muted: #565e6b;
    --primary: #0b57d0;
    --on-primary: #fff;
    --primary-tint: #e3ecfc;
    --error: #ba1a28;
    --warning: #7a4a00;
    --warning-tint: #fff1cc;
    --info: #08585f;
    --info-tint: #d9f2f3;
    --success: #17692f;
    --success-tint: #dff3e4;
    --meat: #a3391b;
    --fish: #14609e;
}
@media (prefers-color-scheme: dark) {
    :root {
        --background: #121417;
        --canvas: #000;
        --fill: #262a31;
        --divider: #30353d;
        --text: #f2f4f7;
        --muted: #a6aebb;
        --primary: #8ab4ff;
        --on-primary: #06214f;
        --primary-tint: #1a2a47;
        --error: #ff8f98;
        --warning: #ffcf70;
        --warning-tint: #392a06;
        --info: #86dce2;
        --info-tint: #0a2f33;
        --success: #86d99d;
        --success-tint: #10301a;
        --meat: #f5a58c;
        --fish: #8fc6f5;
    }
}
* {
    box-sizing: border-box;
    margin: 0;
}
body {
    max-width: 560px;
    margin: auto;
    background: var(--canvas);
    color: var(--text);
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    line-height: 1.4;
    overflow-wrap: anywhere;
}
header,
main {
    background: var(--background);
}
header {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 12px 16px;
    border-bottom: 1px solid var(--divider);
    font-weight: 600;
}
header img {
    width: 28px;
    height: 28px;
    border-radius: 7px;
}
svg {
    flex: none;
    width: 20px;
    height: 20px;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}
h1 {
    font-size: 1.5rem;
    line-height: 1.2;
}
ul {
    padding: 0;
    list-style: none;
}
small,
.muted {
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 400;
}
.block,
.stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
}
.block {
    padding: 16px;
}
.block + .block {
    border-top: 1px solid var(--divider);
}
.tight {
    gap: 4px;
}
.when {
    display: flex;
    align-items: center;
    gap: 12px;
    font-size: 1.125rem;
    font-weight: 700;
}
.date-badge {
    flex: none;
    min-width: 3.25rem;
    overflow: hidden;
    border-radius: 10px;
    background: var(--fill);
    font-size: 1.5rem;
    text-align: center;
    text-wrap: balance;
}
.date-badge small {
    display: block;
    padding: 1px 6px;
    background: var(--text);
    color: var(--background);
    font-size: 0.6875rem;
    font-weight: 700;
    text-transform: uppercase;
}
.when p small {
    display: block;
    font-size: 1rem;
}
blockquote {
    padding-left: 12px;
    border-left: 3px solid var(--divider);
    white-space: pre-line;
}
.people {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}
.people li {
    padding: 4px 12px;
    border-radius: 16px;
    background: var(--fill);
    font-size: 0.875rem;
}
.banner {
    padding: 12px 16px;
    background: var(--info-tint);
    color: var(--info);
}
.block .banner {
    border-radius: 10px;
}
.warning {
    background: var(--warning-tint);
    color: var(--warning);
}
.success {
    background: var(--success-tint);
    color: var(--success);
}
.error {
    color: var(--error);
    font-size: 0.875rem;
}
label,
dt {
    display: block;
    font-weight: 600;
}
label {
    margin-bottom: 4px;
}
input,
select {
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid var(--muted);
    border-radius: 10px;
    background: var(--background);
    color: inherit;
    font: inherit;
}
[aria-invalid] {
    border: 2px solid var(--error);
}
.buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}
button,
.button {
    display: flex;
    flex: 1 1 8rem;
    align-items: center;
    justify-content: center;
    min-height: 48px;
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--primary-tint);
    color: var(--primary);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}
.primary {
    background: var(--primary);
    color: var(--on-primary);
}
.plain {
    min-height: 44px;
    padding: 0;
    background: none;
    font-size: 0.875rem;
    font-weight: 400;
    text-align: start;
}
/* Takes the second tap of a double tap, on the page that the first one loaded. */
.tap-shield {
    position: fixed;
    z-index: 2;
    inset: 0;
    visibility: hidden;
    animation: tap-shield 0.6s;
}
@keyframes tap-shield {
    from {
        visibility: visible;
    }
}
button:enabled:active,
a:active {
    filter: brightness(0.88);
}
:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
}
summary {
    padding: 12px 0;
    color: var(--primary);
    font-size: 0.875rem;
    cursor: pointer;
}
.meat {
    color: var(--meat);
}
.fish {
    color: var(--fish);
}
.vegetarian,
.diet {
    color: var(--success);
}
.brief {
    font-size: 0.9375rem;
}
.brief small {
    display: inline-block;
}
.brief-prices {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 0 12px;
}
.brief-prices dt {
    font-weight: 400;
}
.brief-prices dd {
    color: var(--text);
    font-weight: 700;
    text-align: end;
}
.link {
    position: relative;
    justify-self: start;
    padding: 12px 0;
    color: var(--primary);
    font-size: 0.875rem;
}
.someone-else {
    margin-top: -12px;
}
.off-screen {
    position: absolute;
    top: -100vh;
}
.row {
    display: flex;
    align-items: center;
    gap: 16px;
    min-height: 56px;
    padding: 8px 16px;
    border-top: 1px solid var(--divider);
    background: var(--background);
    color: var(--primary);
    font-weight: 600;
    text-decoration: none;
}
.row span {
    flex: 1;
}
.row small {
    display: block;
}
.row::after {
    width: 8px;
    height: 8px;
    border: solid var(--muted);
    border-width: 2px 2px 0 0;
    transform: rotate(45deg);
    content: '';
}
footer.block {
    padding: 24px 16px 40px;
    text-align: center;
    text-wrap: balance;
}
