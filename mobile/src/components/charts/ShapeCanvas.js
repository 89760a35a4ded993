import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg'

import { CHART_FONT_FAMILY } from '@/theme'

const COMPONENTS = { circle: Circle, line: Line, path: Path, text: Text }

export function ShapeCanvas({ shapes, width, height }) {
  return (
    <Svg width={width} height={height}>
      <G fontFamily={CHART_FONT_FAMILY}>
        {shapes.map(({ tag, text, ...attributes }, index) => {
          const Component = COMPONENTS[tag]
          return (
            <Component key={index} {...attributes}>
              {text}
            </Component>
          )
        })}
      </G>
    </Svg>
  )
}
