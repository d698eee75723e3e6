import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";

const light = {
  dark: false,
  colors: {
    page: "#faf8f5",
    card: "#ffffff",
    recessed: "#f1eee8",
    text: "#1b1a17",
    muted: "#6b675f",
    border: "#e2ded6",
    outline: "#948f85",
    accent: "#1f4fd1",
    accentWash: "#eaf0ff",
    accentSoft: "#aabcee",
    onAccent: "#ffffff",
    success: "#11683c",
    successWash: "#e4f5ea",
    warning: "#7a4b00",
    warningWash: "#fdf1d8",
    danger: "#b3261e",
    dangerWash: "#fdecea",
    scrim: "rgba(27, 26, 23, 0.4)",
  },
  shadows: {
    raised: "0 1px 3px rgba(27, 26, 23, 0.14)",
    lifted: "0 12px 32px rgba(27, 26, 23, 0.2)",
  },
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  colors: {
    page: "#0f0f0e",
    card: "#191815",
    recessed: "#24221e",
    text: "#f1eee8",
    muted: "#a09b91",
    border: "#34312b",
    outline: "#706b62",
    accent: "#9db8ff",
    accentWash: "#17244a",
    accentSoft: "#4b5c8c",
    onAccent: "#0b1533",
    success: "#6fdc9f",
    successWash: "#0d2c1b",
    warning: "#f5c56b",
    warningWash: "#33260b",
    danger: "#ff8a80",
    dangerWash: "#3a1512",
    scrim: "rgba(0, 0, 0, 0.6)",
  },
  shadows: {
    raised: "0 1px 3px rgba(0, 0, 0, 0.5)",
    lifted: "0 12px 32px rgba(0, 0, 0, 0.6)",
  },
};

// One subscription at the root, since a long list reads the theme thousands of times.
export const ThemeContext = createContext(light);

export function useSystemTheme(): Theme {
  return useColorScheme() === "dark" ? dark : light;
}

export function oppositeOf(theme: Theme): Theme {
  return theme.dark ? light : dark;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a part's styles once for light and once for dark, and returns the hook that picks. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
