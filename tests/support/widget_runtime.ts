import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import vm from 'node:vm'

export interface WidgetNode {
  type: string
  props: {
    text?: string
    systemName?: string
    uiImage?: string
    modifiers?: { $type: string }[]
    children?: WidgetNode | (WidgetNode | false)[]
  }
}

/** Bundles the extension's JavaScript as the Xcode build phase of expo-widgets does. */
function buildRuntimeScript(): string {
  const packageDirectory = path.resolve('node_modules/expo-widgets')
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'pawrasol-widget-')
  )
  const outputFile = path.join(outputDirectory, 'runtime.js')
  try {
    execFileSync(
      'npx',
      [
        'expo',
        'export:embed',
        '--platform=ios',
        '--dev=false',
        '--skip-server',
        '--max-workers=1',
        `--entry-file=${packageDirectory}/bundle/index.ts`,
        `--bundle-output=${outputFile}`
      ],
      {
        stdio: 'pipe',
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_OVERRIDE_METRO_CONFIG: `${packageDirectory}/metro.config.js`
        }
      }
    )
    return fs.readFileSync(outputFile, 'utf8')
  } finally {
    fs.rmSync(outputDirectory, { recursive: true })
  }
}

/** Evaluates `layout` in an empty context, as WidgetsJSRuntime.swift does. */
export function createWidgetRuntime(layout: unknown) {
  const context = vm.createContext()
  vm.runInContext(buildRuntimeScript(), context)
  context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context)
  return (props: object, environment: object): WidgetNode =>
    context.__expoWidgetRender(props, environment)
}

/** Lists `node` and its descendants in reading order. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children ?? []].flat()
  return [node, ...children.flatMap((child) => (child ? listNodes(child) : []))]
}

export function findModifier(node: WidgetNode | undefined, type: string) {
  return node?.props.modifiers?.find(({ $type }) => $type === type)
}
