/** The whole link that opened this screen, with the part after "#" that the navigator drops. */
export { useLinkingURL as useOpeningLink } from "expo-linking";
