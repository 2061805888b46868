html {
    /* Pulling a list refreshes that list; the browser would reload the whole app. */
    overscroll-behavior-y: none;
}

body {
    margin: 0;
    /* As react-native-web sets its own text. */
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

#app,
.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    outline: none;
    /* As on a phone, only `selectable` text can be selected: a double tap would otherwise select the next screen. */
    user-select: none;
}

input,
textarea {
    user-select: text;
}

/* As on a phone, a box of several lines grows with its text. */
textarea {
    field-sizing: content;
}

.screen[inert] {
    visibility: hidden;
    opacity: 0;
}

.pullable {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
}

.pull {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    overflow: hidden;
}

.picker {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid;
    font: inherit;
}

@media (prefers-reduced-motion: no-preference) {
    .shimmer {
        animation: shimmer 0.8s ease-in-out infinite alternate;
    }
}

@keyframes shimmer {
    to {
        opacity: 0.5;
    }
}

/* Laid out as the cards that take their place, with grey blocks for what has yet to come. */
.early-menus {
    --block: #8882;
    width: 100%;
    max-width: 560px;
    margin: 0 auto;
    padding: 0;
    overflow: hidden;
    list-style: none;

    &::before {
        content: '';
        display: block;
        height: 320px;
        background:
            linear-gradient(var(--block) 0 0) 16px 14px / 45% 32px no-repeat,
            linear-gradient(var(--block) 0 0) 16px 58px / calc(100% - 32px) 36px no-repeat,
            linear-gradient(var(--block) 0 0) 0 102px / 100% 174px no-repeat;
    }

    li {
        padding: 12px 16px;
        border-top: 1px solid var(--block);
    }

    li::after {
        content: '';
        display: block;
        width: 45%;
        height: 44px;
        background: repeating-linear-gradient(var(--block) 0 10px, transparent 0 17px);
    }

    p {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        margin: 0 0 8px;
        white-space: pre-line;
        overflow-wrap: anywhere;
    }

    p + p {
        font-weight: 700;
    }

    span + span {
        flex: none;
    }
}
