// Everything about the phone builds that can be checked without a phone or its toolchain: npm run check:phones
import './check-phones/android';
import './check-phones/ios';
import './check-phones/swift';
import './check-phones/bare-scripts';
import './check-phones/bundles';
