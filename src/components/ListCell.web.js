import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

const USUAL_HEIGHT = 70;

/**
 * A covered screen is `display: none`. FlashList would measure its rows as 0 high and
 * draw thousands of them to fill the page, so this cell never reports 0.
 */
const ListCell = ({ref, style, onLayout, children}) => {
  const view = useRef();
  useImperativeHandle(
    ref,
    () => ({
      get clientWidth() {
        return view.current.clientWidth;
      },
      get clientHeight() {
        return view.current.clientHeight || USUAL_HEIGHT;
      },
    }),
    [],
  );
  return (
    <View ref={view} style={style} onLayout={onLayout}>
      {children}
    </View>
  );
};

export default ListCell;
