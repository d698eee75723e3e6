// Browsers know their time zones, and need no polyfill.
import "./device-zone";
