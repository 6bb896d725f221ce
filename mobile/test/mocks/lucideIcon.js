// Icons are decorative, and each renders a tree of SVG components.
export default function Icon() {
  return null;
}
