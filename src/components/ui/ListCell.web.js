import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

let lastSize = {clientWidth: 0, clientHeight: 70};

/**
 * A covered screen is `display: none`. FlashList would measure its rows as 0 high and draw
 * thousands of them to fill the page, so a hidden cell reports the size it last had.
 */
const ListCell = ({ref, style, onLayout, children}) => {
  const view = useRef();
  useImperativeHandle(ref, () => {
    let size = lastSize;
    const measure = () => {
      const {clientWidth, clientHeight} = view.current;
      if (clientHeight > 0) {
        size = lastSize = {clientWidth, clientHeight};
      }
      return size;
    };
    return {
      get clientWidth() {
        return measure().clientWidth;
      },
      get clientHeight() {
        return measure().clientHeight;
      },
    };
  }, []);
  return (
    <View ref={view} style={style} onLayout={onLayout}>
      {children}
    </View>
  );
};

export default ListCell;
