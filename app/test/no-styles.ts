// Metro compiles the style sheet. Under Jest, components render without it.
export {};
