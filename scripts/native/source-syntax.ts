import { Language, type Node, Parser } from 'web-tree-sitter';

export type Grammar = 'kotlin' | 'swift' | 'ruby';

function findInvalidNode(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child && !node.isError ? findInvalidNode(child) : node;
}

/** Returns a function that gives the line number of the first syntax error in a source, or `null`. */
export async function loadSyntaxChecker(
  grammar: Grammar,
): Promise<(source: string) => number | null> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    ),
  );
  return source => {
    const tree = parser.parse(source);
    if (!tree) {
      throw new Error(`The parser for grammar=${grammar} returned no tree.`);
    }
    const { rootNode } = tree;
    return rootNode.hasError
      ? findInvalidNode(rootNode).startPosition.row + 1
      : null;
  };
}
