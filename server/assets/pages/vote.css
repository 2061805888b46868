fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
}
legend {
    padding: 0 0 8px;
    font-weight: 600;
}
.option {
    position: relative;
    margin: 0 -16px;
    padding: 12px 16px;
    border-top: 1px solid var(--divider);
}
.option:last-child {
    border-bottom: 1px solid var(--divider);
}
.option:has(input) {
    padding-left: 52px;
}
.option:has(:checked) {
    background: var(--primary-tint);
}
.option input {
    position: absolute;
    z-index: 1;
    top: 13px;
    left: 16px;
    width: 24px;
    min-height: 24px;
    accent-color: var(--primary);
}
.option label {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    margin: 0;
    font-size: 1.125rem;
    font-weight: 700;
}
/* The whole row ticks its box. */
.option label[for]::after {
    position: absolute;
    inset: 0;
    content: '';
    cursor: pointer;
}
.option label small {
    flex: none;
    text-align: end;
}
.option label strong {
    display: block;
    color: var(--success);
}
.whole {
    flex-basis: 100%;
}
