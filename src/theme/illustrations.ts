import appMark from '../../assets/illustrations/app-mark.png';
import darkCheckerboard from '../../assets/illustrations/checkerboard-dark.png';
import lightCheckerboard from '../../assets/illustrations/checkerboard-light.png';
import rooftop from '../../assets/illustrations/rooftop.jpg';
import brightSite from '../../assets/illustrations/site-bright.jpg';
import darkSite from '../../assets/illustrations/site-dark.jpg';

export const ILLUSTRATIONS = {
  appMark,
  brightSite,
  darkSite,
  rooftop,
  lightCheckerboard,
  darkCheckerboard,
};
