declare module 'virtual:icons' {
    interface IconFont {
        family: string;
        url: string;
        glyphs: Record<string, string>;
    }
    export const solid: IconFont;
    export const regular: IconFont;
}
