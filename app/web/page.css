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
