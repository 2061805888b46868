main > h2 {
    padding: 20px 16px 8px;
    background: var(--canvas);
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 600;
    letter-spacing: 0.03em;
    text-transform: uppercase;
}
.photo {
    display: block;
    width: 100%;
    aspect-ratio: 2;
    object-fit: cover;
    background: var(--fill);
}
button:disabled {
    background: var(--fill);
    color: var(--muted);
    cursor: default;
}
button:disabled::before {
    margin-right: 6px;
    content: '✓' / '';
}
.courses {
    display: grid;
    gap: 12px;
}
.courses small {
    display: block;
    font-size: 0.8125rem;
}
.main {
    font-size: 1.125rem;
    font-weight: 700;
}
.dish-and-price {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    font-size: 1.125rem;
    font-weight: 700;
}
.dish-and-price span:first-child {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
}
.dish-and-price span + span {
    flex: none;
}
.booking {
    background: none;
    font-size: 0.875rem;
}
.price {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: baseline;
    gap: 0 8px;
}
.price dt {
    display: flex;
    align-items: baseline;
    gap: 8px;
}
.price dt::after {
    flex: 1;
    border-bottom: 2px dotted var(--divider);
    content: '';
}
.price dt + dd {
    font-size: 1.125rem;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
}
h3 {
    font-size: 1rem;
    font-weight: 600;
}
.notice {
    justify-items: center;
    padding: 56px 24px 48px;
    text-align: center;
    text-wrap: balance;
}
.notice svg {
    width: 72px;
    height: 72px;
    padding: 20px;
    border-radius: 50%;
    background: var(--fill);
    color: var(--muted);
}
