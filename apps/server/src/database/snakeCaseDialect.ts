import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

// CamelCasePlugin converts identifiers by copying a query's syntax tree, once for each level of
// nesting. Converting them in the compiler gives the same SQL without the copies.
// `withoutPlugins()` therefore does not turn this conversion off.

class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override snakeCase(identifier: string): string {
    return super.snakeCase(identifier);
  }
}

export const camelCaseResultPlugin = new CamelCaseResultPlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(camelCaseResultPlugin.snakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
