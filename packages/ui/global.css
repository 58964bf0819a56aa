/* The utilities stay outside a cascade layer, as NativeWind requires. */
@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";

@config "./tailwind.config.mts";
@source "./src";

/* Declared with two properties, so that it sorts before, and yields to, a `min-h-*` class. */
@utility touch-target {
  min-height: theme(spacing.target);
  min-width: theme(spacing.target);
}
