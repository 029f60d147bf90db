import type { ReactElement } from 'react'
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

/** A dog and a cat under a parasol. The artwork has the same colors in both themes. */
export function ParasolIllustration({
  width
}: {
  width: number
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 240) / 280}
      viewBox="0 0 280 240"
    >
      <Circle cx="140" cy="128" r="108" fill="#8CC8EE" opacity=".22" />
      <Ellipse cx="140" cy="222" rx="104" ry="9" fill="#1E6A99" opacity=".14" />
      <G transform="rotate(-6 146 120)">
        <Rect x="144" y="10" width="5" height="212" rx="2.5" fill="#4A7590" />
        <Path
          d="M42 88C48 44 94 20 146 20s98 24 104 68q-26-15-52 0-26-15-52 0-26-15-52 0-26-15-52 0z"
          fill="#2F84B8"
        />
        <Path
          d="M146 20c-28 10-48 34-52 68q26-15 52 0 26-15 52 0c-4-34-24-58-52-68z"
          fill="#8CC8EE"
        />
        <Path d="M146 20v68q26-15 52 0c-4-34-24-58-52-68z" fill="#B9DFF6" />
      </G>
      <Path
        d="M62 206q-22-4-22-28"
        fill="none"
        stroke="#C97F3A"
        strokeWidth="10"
        strokeLinecap="round"
      />
      <Path d="M60 218c-4-34 12-60 38-60s42 26 38 60z" fill="#F2B26B" />
      <Path d="M84 218c-2-24 3-44 14-44s16 20 14 44z" fill="#FFF1DE" />
      <Rect x="74" y="209" width="22" height="13" rx="6.5" fill="#FFF1DE" />
      <Rect x="100" y="209" width="22" height="13" rx="6.5" fill="#FFF1DE" />
      <Path d="M74 166q24 14 48 0l2 7q-26 15-52 0z" fill="#15A588" />
      <Circle cx="98" cy="183" r="5" fill="#FFD166" />
      <Ellipse cx="98" cy="138" rx="33" ry="31" fill="#F2B26B" />
      <Path
        d="M94 108h8l3 28c12 3 15 11 15 16 0 11-10 17-22 17s-22-6-22-17c0-5 3-13 15-16z"
        fill="#FFF1DE"
      />
      <Path
        d="M78 112c-16-2-26 18-24 36 1 11 13 12 17 1 3-10 10-24 7-37zM118 112c16-2 26 18 24 36-1 11-13 12-17 1-3-10-10-24-7-37z"
        fill="#A9622A"
      />
      <Circle cx="85" cy="133" r="3.6" fill="#17394F" />
      <Circle cx="111" cy="133" r="3.6" fill="#17394F" />
      <Path d="M93 156h10v5a5 5 0 0 1-10 0z" fill="#F08A94" />
      <Path d="M91 143q7-4 14 0-1 7-7 7t-7-7z" fill="#17394F" />
      <Path
        d="M98 149v3m-9 1q5 6 9-1 4 7 9 1"
        fill="none"
        stroke="#17394F"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M220 214c24 2 30-18 20-34"
        fill="none"
        stroke="#7F8FA6"
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M168 219c-3-26 10-46 29-46s32 20 29 46z" fill="#9DACC2" />
      <Path d="M187 219c-1-17 3-32 10-32s11 15 10 32z" fill="#F4F7FB" />
      <Rect x="179" y="211" width="17" height="11" rx="5.5" fill="#F4F7FB" />
      <Rect x="198" y="211" width="17" height="11" rx="5.5" fill="#F4F7FB" />
      <Path
        d="M171 152l-1-27q0-4 4-2l20 14zM223 152l1-27q0-4-4-2l-20 14z"
        fill="#9DACC2"
      />
      <Path d="M175 143l-1-13 11 8zM219 143l1-13-11 8z" fill="#F5B5BC" />
      <Ellipse cx="197" cy="158" rx="29" ry="24" fill="#9DACC2" />
      <Ellipse cx="197" cy="169" rx="14" ry="10" fill="#F4F7FB" />
      <Path
        d="M197 136v8m-7-7 1 6m13-6-1 6"
        stroke="#7F8FA6"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M180 157q5-6 10 0m14 0q5-6 10 0"
        fill="none"
        stroke="#17394F"
        strokeWidth="2.4"
        strokeLinecap="round"
      />
      <Path d="M193 163h8l-4 5z" fill="#F08A94" />
      <Path
        d="M191 170q3 4 6-2 3 6 6 2"
        fill="none"
        stroke="#17394F"
        strokeWidth="1.6"
        strokeLinecap="round"
      />
      <Path
        d="M179 166l-15-2m15 6-14 3m50-7 15-2m-15 6 14 3"
        stroke="#5C6F89"
        strokeWidth="1.3"
        strokeLinecap="round"
      />
    </Svg>
  )
}
