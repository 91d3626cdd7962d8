// Icons are imported one by one because the package's index adds 5 MB to a bundle.
declare module "iconsax-react-nativejs/dist/esm/*" {
  const icon: import("iconsax-react-nativejs").Icon;
  export default icon;
}
